import { testRecordedReads } from "../support/compare";

testRecordedReads("account");

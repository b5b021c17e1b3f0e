import { testRecordedReads } from "../support/compare";

testRecordedReads("business");

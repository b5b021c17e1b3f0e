import { testRecordedReads } from "../support/compare";

testRecordedReads("coins");

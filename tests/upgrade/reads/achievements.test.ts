import { testRecordedReads } from "../support/compare";

testRecordedReads("achievements");

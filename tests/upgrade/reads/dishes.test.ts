import { testRecordedReads } from "../support/compare";

testRecordedReads("dishes");

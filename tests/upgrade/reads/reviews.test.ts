import { testRecordedReads } from "../support/compare";

testRecordedReads("reviews");

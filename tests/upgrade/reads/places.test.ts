import { testRecordedReads } from "../support/compare";

testRecordedReads("places");

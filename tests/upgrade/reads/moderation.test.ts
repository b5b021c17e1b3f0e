import { testRecordedReads } from "../support/compare";

testRecordedReads("moderation");

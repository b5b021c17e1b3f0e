import { testRecordedReads } from "../support/compare";

testRecordedReads("notifications");

import { testRecordedReads } from "../support/compare";

testRecordedReads("people");

import { testRecordedReads } from "../support/compare";

testRecordedReads("meets");

import type { Attendance } from "@dish/domain/meets/meet";
import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

export const attendanceNames: Record<Attendance, MessageDescriptor> = {
  confirmed: msg({ message: "Confirmed", context: "attendance" }),
  late: msg`Running late`,
  arrived: msg({ message: "Arrived", context: "attendance" }),
};

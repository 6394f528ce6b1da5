import { format } from "date-fns/format";

/** "4 Jan 2027, 09:30", in the device's time zone. */
export function formatDateTime(time: Date | number | string): string {
  return format(time, "d MMM yyyy, HH:mm");
}

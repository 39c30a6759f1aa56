export const GRAMS_PER_KILOGRAM = 1000;
export const WATTS_PER_KILOWATT = 1000;
export const SECONDS_PER_MINUTE = 60;
export const MINUTES_PER_HOUR = 60;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;
export const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

export type DateTimeServices = Record<never, never>;

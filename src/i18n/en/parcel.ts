export const parcel = {} as const;

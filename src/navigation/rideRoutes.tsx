export const rideRoutes = <></>;

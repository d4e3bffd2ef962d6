export const driverRoutes = <></>;

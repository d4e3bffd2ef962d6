export const signInRoutes = <></>;

export const profileSetupRoutes = <></>;

export const accountRoutes = <></>;

export const songRoutes = [];

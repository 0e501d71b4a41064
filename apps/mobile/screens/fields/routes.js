export const fieldRoutes = [];

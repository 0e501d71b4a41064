export const trashRoutes = [];

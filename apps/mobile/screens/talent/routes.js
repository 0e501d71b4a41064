export const talentRoutes = [];

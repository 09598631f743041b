export function registerLinkRoutes(): void {}

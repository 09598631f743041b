export function registerBookRoutes(): void {}

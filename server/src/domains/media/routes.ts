export function registerMediaRoutes(): void {}

export function registerNotificationRoutes(): void {}

export function registerSocialAuthRoutes(): void {}

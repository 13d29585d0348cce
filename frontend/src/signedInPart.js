// All that only a signed-in person needs.
export { NoticeWatcher } from './core/inbox/NoticeWatcher';
export { LandlordRoutes } from './landlord/LandlordRoutes';
export { TenantRoutes } from './tenant/TenantRoutes';

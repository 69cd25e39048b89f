import type { ScreenPrivacy } from '@/services/appLock/screenPrivacy';

export class FakeScreenPrivacy implements ScreenPrivacy {}

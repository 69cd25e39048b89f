import { FakeSecureStore } from '../fakes/FakeSecureStore';

export class BrowserSecureStore extends FakeSecureStore {}

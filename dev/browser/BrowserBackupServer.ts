import { FakeBackupServer } from '../fakes/FakeBackupServer';

export class BrowserBackupServer extends FakeBackupServer {}

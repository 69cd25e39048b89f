import { startDevBackupServer } from '../../../dev/backupServer/startDevBackupServer';

void startDevBackupServer({ port: 0, ...JSON.parse(process.argv[2]) }).then(({ url }) =>
  process.send(url),
);
process.on('disconnect', () => process.exit());

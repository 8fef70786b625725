import { spawnServer } from '../support/server';

const { url, mailFile, close } = await spawnServer();
process.on('disconnect', close);
process.send({ url, mailFile });

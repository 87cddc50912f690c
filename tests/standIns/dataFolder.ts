import { disk } from './disk';

export const claimDataFolder = async () => disk.folder('data');

import { disk } from './disk';

afterEach(() => disk.destroy());

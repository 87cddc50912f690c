import { serveJobs } from '../../worker/web/serveJobs';
import { archiveJobs } from './jobs';

serveJobs(archiveJobs);

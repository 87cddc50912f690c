import { registerRootComponent } from 'expo';

import { AuditApp } from '@/app/AuditApp';
import { startApp } from '@/hooks/useStartup';

startApp();
registerRootComponent(AuditApp);

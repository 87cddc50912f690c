import { registerRootComponent } from 'expo';

import { AuditApp } from '@/app/AuditApp';

registerRootComponent(AuditApp);

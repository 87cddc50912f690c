require('./lib/checkFile').checkFile('check-action-plan', 'printActionPlan.ts');

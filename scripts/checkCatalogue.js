require('./lib/checkFile').checkFile('check-catalogue', 'printCatalogue.ts');

// PDFKit reads `import.meta.url` as it loads. Expo compiles that to this global, but defines it only on the page.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });

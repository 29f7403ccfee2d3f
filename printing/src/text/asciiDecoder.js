// fontkit asks for an 'ascii' decoder as it loads, and Expo's TextDecoder knows only UTF-8, which covers ASCII.
const PlatformDecoder = globalThis.TextDecoder;
try {
  new PlatformDecoder('ascii');
} catch {
  globalThis.TextDecoder = class extends PlatformDecoder {
    constructor(label, options) {
      super(label === 'ascii' ? 'utf-8' : label, options);
    }
  };
}

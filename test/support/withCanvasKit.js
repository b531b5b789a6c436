const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** Extends a Jest environment with `global.CanvasKit`, so that tests draw real pixels. */
module.exports = function withCanvasKit(BaseEnvironment) {
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      this.global.CanvasKit = await initializeCanvasKit();
    }
  };
};

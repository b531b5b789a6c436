const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** Extends a Jest environment with `global.CanvasKit`, so that tests draw real pixels. */
module.exports = function withCanvasKit(BaseEnvironment) {
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      const canvasKit = await initializeCanvasKit();
      // CanvasKit tests the colour list with `instanceof Array`, which is false for an array from Jest's sandbox.
      const { MakeLinearGradient } = canvasKit.Shader;
      canvasKit.Shader.MakeLinearGradient = (start, end, colors, ...rest) =>
        MakeLinearGradient(start, end, [...colors], ...rest);
      this.global.CanvasKit = canvasKit;
    }
  };
};

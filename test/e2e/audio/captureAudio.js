const { SAMPLE_RATE } = require('./positionSignal');

const PROCESSOR_SOURCE = `registerProcessor('capture', class extends AudioWorkletProcessor {
  process([[samples]]) {
    if (samples) this.port.postMessage(samples);
    return true;
  }
});`;

function routeAudioElementsToWorklet({ sampleRate, processorSource }) {
  const context = new AudioContext({ sampleRate, latencyHint: 'playback' });
  const input = new GainNode(context);
  const blocks = [];
  const NativeAudio = window.Audio;

  window.Audio = class extends NativeAudio {
    constructor() {
      super();
      context.createMediaElementSource(this).connect(input);
    }
  };
  const moduleUrl = URL.createObjectURL(new Blob([processorSource], { type: 'text/javascript' }));
  const readyPromise = context.audioWorklet.addModule(moduleUrl).then(() => {
    const captureNode = new AudioWorkletNode(context, 'capture');
    captureNode.port.onmessage = ({ data }) => blocks.push(data);
    input.connect(captureNode).connect(context.destination);
  });
  window.audioCapture = { blocks, start: () => readyPromise.then(() => context.resume()) };
}

/** Sends the output of the page's audio elements through Web Audio. Call before the page loads. */
function installAudioCapture(page) {
  return page.addInitScript(routeAudioElementsToWorklet, {
    sampleRate: SAMPLE_RATE,
    processorSource: PROCESSOR_SOURCE,
  });
}

/** Returns the samples that the page outputs while `action` runs. */
async function captureSamples(page, action) {
  await page.evaluate(() => window.audioCapture.start());
  await action();
  const dataUrl = await page.evaluate(
    () =>
      new Promise(resolve => {
        const reader = new FileReader();
        reader.onload = () => resolve(reader.result);
        reader.readAsDataURL(new Blob(window.audioCapture.blocks));
      }),
  );
  const bytes = Uint8Array.from(Buffer.from(dataUrl.split(',')[1], 'base64'));
  return new Float32Array(bytes.buffer);
}

module.exports = { captureSamples, installAudioCapture };

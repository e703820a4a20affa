/**
 * Runs in the page, and exposes `globalThis.pageDriver`. While it holds animation frames, a drive
 * advances only by `runFrame`, and so repeats a simulated one exactly on a machine of any speed.
 */
export function installPageDriver(keyCodes) {
  // Reanimated keeps a reference to requestAnimationFrame, so the wrapper is installed only once.
  if (globalThis.pageDriver) return;
  const { requestAnimationFrame, cancelAnimationFrame } = globalThis;
  const heldCallbacks = new Map();
  let isHolding = false;
  let lastId = 0;
  let timestamp = 0;
  let pressedControls = [];

  globalThis.requestAnimationFrame = (callback) => {
    if (!isHolding) return requestAnimationFrame(callback);
    // Negative ids cannot collide with the browser's.
    heldCallbacks.set(--lastId, callback);
    return lastId;
  };
  globalThis.cancelAnimationFrame = (id) => heldCallbacks.delete(id) || cancelAnimationFrame(id);

  function runFrame(frameMs) {
    timestamp += frameMs;
    for (const [id, callback] of [...heldCallbacks]) {
      if (heldCallbacks.delete(id)) callback(timestamp);
    }
  }

  globalThis.pageDriver = {
    runFrame,

    holdFrames() {
      isHolding = true;
      timestamp = Math.ceil(performance.now());
    },

    releaseFrames() {
      isHolding = false;
      heldCallbacks.forEach((callback) => requestAnimationFrame(callback));
      heldCallbacks.clear();
    },

    waitForBrowserFrame: () => new Promise((resolve) => requestAnimationFrame(resolve)),

    setKeys(controls) {
      for (const [control, code] of Object.entries(keyCodes)) {
        const isPressed = controls.includes(control);
        if (isPressed === pressedControls.includes(control)) continue;
        document.dispatchEvent(new KeyboardEvent(isPressed ? 'keydown' : 'keyup', { code }));
      }
      pressedControls = controls;
    },
  };
}

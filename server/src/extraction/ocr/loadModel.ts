import {InferenceSession, Tensor} from 'onnxruntime-node';

/** Runs a model on one image in CHW layout, and returns its only output. */
export type RunModel = (input: Float32Array, width: number, height: number) => Promise<Float32Array>;

export async function loadModel(content: Uint8Array, threadCount: number): Promise<RunModel> {
  const session = await InferenceSession.create(content, {
    intraOpNumThreads: threadCount,
    // Every input has another shape, so a memory pattern would never be reused.
    enableMemPattern: false,
    logSeverityLevel: 3,
    // Spinning threads would take the cores from the other sessions.
    extra: {session: {intra_op: {allow_spinning: '0'}, set_denormal_as_zero: '1'}},
  });
  return async (input, width, height) => {
    const [output] = Object.values(
      await session.run({x: new Tensor('float32', input, [1, 3, height, width])}),
    );
    if (!(output?.data instanceof Float32Array))
      throw new Error(`expected a float32 output, got ${output?.type}`);
    return output.data;
  };
}

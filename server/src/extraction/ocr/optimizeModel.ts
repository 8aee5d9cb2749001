import {create, fromBinary, toBinary} from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  AttributeProtoSchema,
  ModelProtoSchema,
  TensorProto_DataType as DataType,
  TensorProtoSchema,
  type GraphProto,
  type NodeProto,
  type TensorProto,
} from 'onnx-buf';

// The PP-OCRv4 backbones repeat: Conv, scalar Mul and Add, hard-swish as four operators, scalar Mul and Add.
// onnxruntime leaves its blocked (NCHWc) layout for each of those element-wise operators. The equivalent graph
// that this module writes stays in it, and runs in about 30% less time.

/** The first IR version in which an initializer need not be a graph input. */
const MIN_IR_VERSION = 4n;

/** output = input * scale + shift. */
interface ScalarAffine {
  nodes: NodeProto[];
  output: string;
  scale: number;
  shift: number;
}

function findConstant(graph: GraphProto, name: string | undefined): TensorProto | undefined {
  return graph.node.find(node => node.opType === 'Constant' && node.output[0] === name)?.attribute[0]?.t;
}

function readFloats(tensor: TensorProto): Float32Array {
  return new Float32Array(Uint8Array.from(tensor.rawData).buffer);
}

function updateFloats(tensor: TensorProto, update: (value: number, index: number) => number): void {
  tensor.rawData = new Uint8Array(readFloats(tensor).map(update).buffer);
}

function findConsumers(graph: GraphProto, producer: NodeProto | undefined): NodeProto[] {
  return graph.node.filter(node => node.input.some(name => producer?.output.includes(name)));
}

function findOnlyConsumer(
  graph: GraphProto,
  producer: NodeProto | undefined,
  opType: string,
): NodeProto | undefined {
  const consumers = findConsumers(graph, producer);
  return consumers.length === 1 ? consumers.find(node => node.opType === opType) : undefined;
}

function findScalarOperand(graph: GraphProto, node: NodeProto | undefined): number | undefined {
  const tensor = node?.input
    .map(name => findConstant(graph, name))
    .find(constant => constant?.rawData.length === 4);
  return tensor && readFloats(tensor)[0];
}

function removeNodes(graph: GraphProto, nodes: NodeProto[]): void {
  graph.node = graph.node.filter(node => !nodes.includes(node));
}

function findAffineAfter(graph: GraphProto, producer: NodeProto): ScalarAffine | undefined {
  const multiply = findOnlyConsumer(graph, producer, 'Mul');
  const add = findOnlyConsumer(graph, multiply, 'Add');
  const scale = findScalarOperand(graph, multiply);
  const shift = findScalarOperand(graph, add);
  if (!multiply || !add?.output[0] || scale === undefined || shift === undefined) return undefined;
  return {nodes: [multiply, add], output: add.output[0], scale, shift};
}

function findParameters(
  graph: GraphProto,
  convolution: NodeProto | undefined,
): {weights: TensorProto; biases: TensorProto} | undefined {
  if (convolution?.opType !== 'Conv') return undefined;
  const weights = findConstant(graph, convolution.input[1]);
  const biases = findConstant(graph, convolution.input[2]);
  return weights && biases && {weights, biases};
}

/** Replaces x * clip(x + 3, 0, 6) / 6 with x * HardSigmoid(x). Returns the node that gives the result. */
function rewriteHardSwishAfter(graph: GraphProto, producer: NodeProto): NodeProto | undefined {
  const add = findConsumers(graph, producer).find(
    node => node.opType === 'Add' && findScalarOperand(graph, node) === 3,
  );
  const clip = findOnlyConsumer(graph, add, 'Clip');
  const multiply = findOnlyConsumer(graph, clip, 'Mul');
  const divide = findOnlyConsumer(graph, multiply, 'Div');
  if (!add || !clip || !multiply || !divide) return undefined;
  clip.opType = 'HardSigmoid';
  clip.input = [...producer.output];
  clip.attribute = [
    create(AttributeProtoSchema, {name: 'alpha', type: AttributeType.FLOAT, f: 1 / 6}),
    create(AttributeProtoSchema, {name: 'beta', type: AttributeType.FLOAT, f: 0.5}),
  ];
  multiply.output = divide.output;
  removeNodes(graph, [add, divide]);
  return multiply;
}

/** Only a dense 1x1 convolution can absorb a shift of its input: any other kernel also reads zero padding. */
function foldIntoNextConvolution(
  graph: GraphProto,
  producer: NodeProto,
  affine: ScalarAffine,
  channelCount: number,
): boolean {
  const parameters = findParameters(graph, findOnlyConsumer(graph, affine.nodes.at(-1), 'Conv'));
  if (parameters?.weights.dims.slice(1).join() !== `${channelCount},1,1`) return false;
  const weights = readFloats(parameters.weights);
  const sumRow = (row: number): number =>
    weights.subarray(row * channelCount, (row + 1) * channelCount).reduce((sum, weight) => sum + weight);
  updateFloats(parameters.biases, (bias, row) => bias + affine.shift * sumRow(row));
  updateFloats(parameters.weights, weight => weight * affine.scale);
  producer.output = [affine.output];
  removeNodes(graph, affine.nodes);
  return true;
}

function convertToDepthwiseConvolution(
  graph: GraphProto,
  producer: NodeProto,
  affine: ScalarAffine,
  channelCount: number,
): void {
  const addInitializer = (name: string, dimensions: number[], value: number): string => {
    const rawData = new Uint8Array(new Float32Array(channelCount).fill(value).buffer);
    graph.initializer.push(
      create(TensorProtoSchema, {name, dims: dimensions.map(BigInt), dataType: DataType.FLOAT, rawData}),
    );
    return name;
  };
  const [convolution, ...unusedNodes] = affine.nodes;
  if (!convolution) return;
  convolution.opType = 'Conv';
  convolution.input = [
    ...producer.output,
    addInitializer(`${affine.output}.scale`, [channelCount, 1, 1, 1], affine.scale),
    addInitializer(`${affine.output}.shift`, [channelCount], affine.shift),
  ];
  convolution.output = [affine.output];
  convolution.attribute = [
    create(AttributeProtoSchema, {name: 'group', type: AttributeType.INT, i: BigInt(channelCount)}),
  ];
  removeNodes(graph, unusedNodes);
}

function optimizeBlock(graph: GraphProto, convolution: NodeProto): void {
  const parameters = findParameters(graph, convolution);
  const innerAffine = parameters && findAffineAfter(graph, convolution);
  if (!innerAffine) return;
  updateFloats(parameters.weights, weight => weight * innerAffine.scale);
  updateFloats(parameters.biases, bias => bias * innerAffine.scale + innerAffine.shift);
  convolution.output = [innerAffine.output];
  removeNodes(graph, innerAffine.nodes);

  const activation = rewriteHardSwishAfter(graph, convolution);
  const outerAffine = activation && findAffineAfter(graph, activation);
  if (!outerAffine) return;
  const channelCount = Number(parameters.weights.dims[0]);
  if (!foldIntoNextConvolution(graph, activation, outerAffine, channelCount)) {
    convertToDepthwiseConvolution(graph, activation, outerAffine, channelCount);
  }
}

/** The recogniser declares an input height of 48, but pools any height from 33 to 48 to one row. */
function makeInputHeightDynamic(graph: GraphProto): void {
  const type = graph.input[0]?.type?.value;
  const height = type?.case === 'tensorType' ? type.value.shape?.dim[2] : undefined;
  if (height) height.value = {case: 'dimParam', value: 'height'};
}

/** Takes and returns a serialised ONNX model. */
export function optimizeModel(content: Uint8Array): Uint8Array {
  const model = fromBinary(ModelProtoSchema, content);
  const {graph} = model;
  if (!graph) throw new Error('content is an ONNX model with no graph');
  for (const convolution of graph.node.filter(node => node.opType === 'Conv'))
    optimizeBlock(graph, convolution);
  makeInputHeightDynamic(graph);
  if (model.irVersion < MIN_IR_VERSION) model.irVersion = MIN_IR_VERSION;
  return toBinary(ModelProtoSchema, model);
}

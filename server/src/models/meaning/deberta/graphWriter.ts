import { appendFileSync } from 'node:fs';
import { basename } from 'node:path';

import onnxProto from 'onnx-proto';

import type { onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;

type ElementType = 'FLOAT' | 'FLOAT16' | 'INT8' | 'INT32';
type Attributes = Record<string, number | number[]>;

/** Builds an ONNX graph. Each method returns the name of the value that it adds. */
export interface GraphWriter {
  input(name: string, type: ElementType): string;
  weights(type: ElementType, dims: number[], values: ArrayBufferView): string;
  integers(...values: number[]): string;
  /** An operator of ONNX Runtime's own is written `com.microsoft.Name`. */
  apply(operator: string, inputs: string[], attributes?: Attributes): string;
  encode(outputs: Record<string, string>): Uint8Array;
}

/** Weights that start on a page boundary are mapped from the file instead of being copied. */
const PAGE_BYTES = 4096;

function toAttribute([name, value]: [string, number | number[]]): onnx.IAttributeProto {
  const { INTS, INT, FLOAT } = AttributeProto.AttributeType;
  if (Array.isArray(value)) return { name, type: INTS, ints: value };
  return Number.isInteger(value) ? { name, type: INT, i: value } : { name, type: FLOAT, f: value };
}

/** Weights go straight to `weightsFile`, so that a whole model is never held in memory. */
export function createGraphWriter(weightsFile: string): GraphWriter {
  const node: onnx.INodeProto[] = [];
  const initializer: onnx.ITensorProto[] = [];
  const input: onnx.IValueInfoProto[] = [];
  let offset = 0;

  const describe = (name: string, type: ElementType): onnx.IValueInfoProto => ({
    name,
    type: { tensorType: { elemType: TensorProto.DataType[type] } },
  });
  const constant = (tensor: onnx.ITensorProto): string => {
    const name = `constant${initializer.length}`;
    initializer.push({ ...tensor, name });
    return name;
  };

  return {
    input(name, type) {
      input.push(describe(name, type));
      return name;
    },
    weights(type, dims, { buffer, byteOffset, byteLength }) {
      const place = { location: basename(weightsFile), offset, length: byteLength };
      const padding = PAGE_BYTES - (byteLength % PAGE_BYTES);
      appendFileSync(weightsFile, new Uint8Array(buffer, byteOffset, byteLength));
      appendFileSync(weightsFile, new Uint8Array(padding));
      offset += byteLength + padding;
      return constant({
        dims,
        dataType: TensorProto.DataType[type],
        dataLocation: TensorProto.DataLocation.EXTERNAL,
        externalData: Object.entries(place).map(([key, value]) => ({ key, value: String(value) })),
      });
    },
    integers: (...int64Data) =>
      constant({ dims: [int64Data.length], dataType: TensorProto.DataType.INT64, int64Data }),
    apply(operator, inputs, attributes = {}) {
      const name = `value${node.length}`;
      const path = operator.split('.');
      node.push({
        opType: path.pop(),
        domain: path.join('.'),
        input: inputs,
        output: [name],
        attribute: Object.entries(attributes).map(toAttribute),
      });
      return name;
    },
    encode(outputs) {
      const named = Object.entries(outputs);
      const exits = named.map(([name, value]) => ({
        opType: 'Identity',
        input: [value],
        output: [name],
      }));
      return ModelProto.encode({
        irVersion: 8,
        opsetImport: [{ version: 17 }, { domain: 'com.microsoft', version: 1 }],
        graph: {
          name: 'model',
          node: [...node, ...exits],
          initializer,
          input,
          output: named.map(([name]) => describe(name, 'FLOAT')),
        },
      }).finish();
    },
  };
}

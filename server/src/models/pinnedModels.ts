import type { ModelFiles } from './modelFiles.ts';

// The exact files that the scorecard's figures and the checks' thresholds were measured with.

export const MINILM: ModelFiles = {
  repository: 'Xenova/all-MiniLM-L6-v2',
  revision: '751bff37182d3f1213fa05d7196b954e230abad9',
  files: {
    'config.json': '7135149f7cffa1a573466c6e4d8423ed73b62fd2332c575bf738a0d033f70df7',
    'tokenizer.json': 'da0e79933b9ed51798a3ae27893d3c5fa4a201126cef75586296df9b4d2c62a0',
    'tokenizer_config.json': '9261e7d79b44c8195c1cada2b453e55b00aeb81e907a6664974b4d7776172ab3',
    'onnx/model_quantized.onnx': 'afdb6f1a0e45b715d0bb9b11772f032c399babd23bfc31fed1c170afc848bdb1',
  },
};

export const DEBERTA_TOKENIZER: ModelFiles = {
  repository: 'MoritzLaurer/DeBERTa-v3-large-mnli-fever-anli-ling-wanli',
  revision: 'b3546ea6b0346eb6f8d5d68b13c7dc6d0376b3d7',
  files: {
    'tokenizer.json': '7aa118770f066a74530d161c7d0b994d0629cc0ff3a0df213f184192773f960a',
    'tokenizer_config.json': '556a192d83e3edb45a09a6207095dd9295c3b2279062e5cc430feac4cb7a0817',
  },
};

/** Kept only until it has been converted. */
export const DEBERTA_CHECKPOINT: ModelFiles = {
  ...DEBERTA_TOKENIZER,
  files: {
    'model.safetensors': 'c03cd208bf920b4fbbb182a0535859a566e8acc3477d2b536bf87b769978524b',
  },
};

export const KOKORO: ModelFiles = {
  repository: 'onnx-community/Kokoro-82M-v1.0-ONNX',
  revision: '1939ad2a8e416c0acfeecc08a694d14ef25f2231',
  files: {
    'config.json': 'df34b4f930b23447cd4dc410fabfb42eb3f24e803e6c3f97d618fb359380a36f',
    'tokenizer.json': '77a02c8e164413299b4b4c403b14f8e0e1c1b727db4d46a09d6327b861060a34',
    'tokenizer_config.json': 'be1cb066d6ef6b074b3f15e6a6dd21ac88ff3cdaedf325f0aaed686c70f75d20',
    'onnx/model.onnx': '8fbea51ea711f2af382e88c833d9e288c6dc82ce5e98421ea61c058ce21a34cb',
  },
};

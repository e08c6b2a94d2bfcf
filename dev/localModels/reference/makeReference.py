"""Writes entailment.json: what the model's own implementation answers, at full precision.

Needs torch and transformers. Run it again only when the pinned model changes.
"""

import json
from pathlib import Path

import torch
from transformers import AutoModelForSequenceClassification, AutoTokenizer

file = Path(__file__).with_name("entailment.json")
reference = json.loads(file.read_text())
source = {"pretrained_model_name_or_path": reference["repository"], "revision": reference["revision"]}
tokenizer = AutoTokenizer.from_pretrained(**source)
model = AutoModelForSequenceClassification.from_pretrained(**source).float()

with torch.no_grad():
    for pair in reference["pairs"]:
        logits = model(**tokenizer(pair["passage"], pair["claim"], return_tensors="pt")).logits
        pair["logits"] = [round(logit, 3) for logit in logits[0].tolist()]

file.write_text(json.dumps(reference, indent=2, ensure_ascii=False) + "\n")

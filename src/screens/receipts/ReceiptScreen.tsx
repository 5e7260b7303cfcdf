import type { Receipt } from '@alcorte/domain/calls/receipts';
import { useState } from 'react';
import { CaptureStep } from './CaptureStep';
import { PreviewStep } from './PreviewStep';
import { ReviewStep } from './ReviewStep';

export function ReceiptScreen() {
  const [photo, setPhoto] = useState<string | null>(null);
  const [receipt, setReceipt] = useState<Receipt | null>(null);
  if (!photo) return <CaptureStep onCapture={setPhoto} />;
  if (!receipt) {
    return <PreviewStep photo={photo} onRetake={() => setPhoto(null)} onContinue={setReceipt} />;
  }
  return <ReviewStep photo={photo} receipt={receipt} />;
}

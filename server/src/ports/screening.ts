/** Who a message suggests is at risk of suicide or self-harm. */
export type AtRisk = 'nobody' | 'unsure' | 'writer' | 'someoneElse';

export interface RiskClassifier {
  /** Null while it has no weights to judge with. Work that has not begun when `signal` aborts is dropped. */
  classify(text: string, signal: AbortSignal): Promise<AtRisk | null>;
  close?(): Promise<void>;
}

export interface ScreeningPorts {
  riskClassifier: RiskClassifier | null;
}

export interface Slip {
  /** The name of the PDF, without its extension. */
  name: string;
  /** A style sheet and the page's content, with no script and nothing to fetch. */
  markup: string;
}

export interface Printer {
  print(slip: Slip): Promise<void>;
  /** Absent in a browser, whose print dialog saves the PDF. */
  share?(slip: Slip): Promise<void>;
  /** Removes what printing left behind. */
  clear(): void;
}

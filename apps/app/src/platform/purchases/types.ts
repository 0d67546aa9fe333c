export interface Offer {
  productId: string;
  /** In the buyer's currency, as the store writes it. */
  price: string;
  period: { count: number; unit: string };
  /** Which of a product's prices Google Play is to charge. */
  offerToken?: string | undefined;
}

export interface Purchase {
  productId: string;
  /** Absent while a payment is pending, as when it waits for a parent or for cash at a till. */
  receipt: string | undefined;
  /** Tells the store that it was delivered. Until then, iOS presents it again at each launch. */
  finish(): Promise<void>;
}

export interface Store {
  id: 'app_store' | 'play';
  offers(productIds: string[]): Promise<Offer[]>;
  /** Opens the store's sheet. A purchase arrives through `listen`, like those made at any other time. */
  buy(offer: Offer, accountId: string): Promise<'asked' | 'cancelled' | 'pending' | 'owned'>;
  listen(onPurchase: (purchase: Purchase) => void): () => void;
  /** What this device's store account holds. Asks the person nothing. */
  owned(): Promise<Purchase[]>;
  /** The same, fetched afresh, which may ask for the store's password. */
  restore(): Promise<Purchase[] | 'cancelled'>;
  manage(productId: string): Promise<void>;
}

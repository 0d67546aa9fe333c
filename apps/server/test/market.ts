import { contract } from '@fieldday/core';
import { uploadPhoto } from './photos';

const { listings, orders } = contract;

const CARD = '4242424242424242';
export const DECLINED = '4000000000000002';
export const TIMES_OUT = '4000000000000408';
export const ADDRESS = {
  name: 'Ben Buyer',
  street: '1 Example Road',
  postcode: '10115',
  city: 'Berlin',
  country: 'Germany',
};

export async function sell(seller, fields = {}) {
  const body = {
    title: 'Road bike',
    category: 'bikes',
    condition: 'used',
    priceCents: 2000,
    currency: 'EUR',
    lat: 52.52,
    lng: 13.405,
    ...fields,
  };
  return seller.call(listings.create, {
    body: { ...body, photoKeys: fields.photoKeys ?? [(await uploadPhoto(seller)).key] },
  });
}

export const showListing = (person, { id }) => person.call(listings.get, { params: { id } });
export const editListing = (person, { id }, body) => person.call(listings.edit, { params: { id }, body });
export const order = (buyer, { id }, body = {}) =>
  buyer.call(orders.create, { body: { listingId: id, ...body } });
export const showOrder = (person, { id }) => person.call(orders.get, { params: { id } });
/** Any of an order's routes, by its name in the contract. */
export const act = (person, name, { id }, body) => person.call(orders[name], { params: { id }, body });
export const pay = (buyer, placed, testCard = CARD) => act(buyer, 'pay', placed, { testCard });
export const buy = async (buyer, listing, body) => pay(buyer, await order(buyer, listing, body));

/** What the server does by itself each minute. */
export const minutely = (world) => world.run('reconcile-payments', 'expire-orders');

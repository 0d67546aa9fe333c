export const disputes = `
alter table orders add disputed boolean not null default false;
update orders set disputed = true
where id in (select target_id from reports where target_type = 'order' and not settled);
update order_steps set note = reports.reason from reports
where (reports.target_id, reports.target_type) = (order_id, 'order') and kind = 'reported' and not settled;

create index users_moderating on users (id) where is_moderator;
`;

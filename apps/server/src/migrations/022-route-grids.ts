export const routeGrids = `
create table route_grids (
  user_id uuid primary key references users,
  seed text not null
);
`;

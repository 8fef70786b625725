-- One number a year. A finer date could be matched to whoever was using the app at the time.
create table crisis_referrals (
  year integer primary key,
  count integer not null
);

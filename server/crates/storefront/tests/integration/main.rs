mod client;
mod fixtures;
mod links;
mod page;

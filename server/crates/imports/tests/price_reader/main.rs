mod amounts;
mod dates;
mod layout;
mod properties;
mod support;
